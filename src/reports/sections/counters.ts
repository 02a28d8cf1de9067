import { listDifferenceLabels } from '@/domain/counter-differences';
import { COMPONENT_LABELS, type Counter, findCounter, subtractCounters } from '@/domain/counters';
import { formatDecimal } from '@/domain/decimal';
import { calculateProposedEndCounters, type TripSheet } from '@/domain/trip';
import { type Html, buildHtml } from '../html';
import { type Column, renderBlock, renderTable } from '../report-table';

type CounterRow = { begin: Counter; end: Counter };

function createColumns(
  name: string,
  key: 'hourTenths' | 'cycles',
  fractionDigits: number,
): Column<CounterRow>[] {
  const common = { width: 96, isNumeric: true };
  return [
    {
      ...common,
      label: `Begin ${name}`,
      getCell: ({ begin }) => formatDecimal(begin[key], fractionDigits),
    },
    {
      ...common,
      label: 'This trip',
      getCell: ({ begin, end }) => formatDecimal(end[key] - begin[key], fractionDigits),
    },
    {
      ...common,
      label: `End ${name}`,
      getCell: ({ end }) => buildHtml`<b>${formatDecimal(end[key], fractionDigits)}</b>`,
    },
  ];
}

function renderDifferences(label: string, differences: Counter[]): Html | null {
  const text = listDifferenceLabels(differences).join('; ');
  return text ? buildHtml`<p class="muted"><b>${label}:</b> ${text}</p>` : null;
}

export function renderCounters(sheet: TripSheet): Html {
  const { beginCounters, overrideBaseline, corrections } = sheet;
  const endCounters = sheet.endCounters ?? calculateProposedEndCounters(sheet);
  return renderBlock([
    renderTable<CounterRow>({
      title: 'Airframe and engines',
      rows: beginCounters.map((begin) => ({
        begin,
        end: findCounter(endCounters, begin.component) ?? begin,
      })),
      columns: [
        { label: '', width: 100, getCell: ({ begin }) => COMPONENT_LABELS[begin.component] },
        ...createColumns('hours', 'hourTenths', 1),
        ...createColumns('cycles', 'cycles', 0),
      ],
    }),
    renderDifferences(
      'Begin values overridden',
      subtractCounters(beginCounters, overrideBaseline ?? beginCounters),
    ),
    // The APU's reading is always typed, so its difference is not a correction.
    renderDifferences(
      'Ending values corrected',
      corrections.filter(({ component }) => component !== 'apu'),
    ),
  ]);
}
