import { type CSSProperties, type ReactNode, useSyncExternalStore } from 'react';

export type ComposerContent = {
  title: string;
  subject?: string;
  body?: string;
  attachments: { name: string; uri: string }[];
};

type OpenComposer = ComposerContent & { close(isSent: boolean): void };

let openComposer: OpenComposer | null = null;
const listeners = new Set<() => void>();

function setOpenComposer(composer: OpenComposer | null): void {
  openComposer = composer;
  listeners.forEach((listener) => listener());
}

function subscribeToComposer(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Resolves with true on Send and false on Cancel. */
export function presentComposer(content: ComposerContent): Promise<boolean> {
  return new Promise((resolve) => {
    function closeComposer(isSent: boolean): void {
      setOpenComposer(null);
      resolve(isSent);
    }
    setOpenComposer({ ...content, close: closeComposer });
  });
}

/** Takes the place of the system's mail composer, message composer and share sheet. */
export function BrowserComposer(): ReactNode {
  const composer = useSyncExternalStore(subscribeToComposer, () => openComposer);
  if (!composer) return null;
  return (
    <div style={styles.backdrop}>
      <div role="dialog" aria-modal aria-label={composer.title} style={styles.sheet}>
        <div style={styles.row}>
          <button autoFocus style={styles.action} onClick={() => composer.close(false)}>
            Cancel
          </button>
          <h2 style={styles.title}>{composer.title}</h2>
          <button style={styles.action} onClick={() => composer.close(true)}>
            <b>Send</b>
          </button>
        </div>
        {composer.subject && <b style={styles.text}>{composer.subject}</b>}
        {composer.body && <div style={styles.text}>{composer.body}</div>}
        {composer.attachments.map(({ name, uri }) => (
          <div key={name} style={styles.row}>
            <span style={styles.fileName}>{name}</span>
            <a aria-label={`Open ${name}`} href={uri} target="_blank" style={styles.action}>
              Open
            </a>
            <a aria-label={`Save ${name}`} href={uri} download={name} style={styles.action}>
              Save
            </a>
          </div>
        ))}
        <small style={styles.text}>Browser preview: nothing leaves this computer.</small>
      </div>
    </div>
  );
}

const styles = {
  backdrop: {
    position: 'fixed',
    inset: 0,
    display: 'grid',
    placeItems: 'center',
    padding: 12,
    background: 'rgba(0, 0, 0, 0.5)',
  },
  sheet: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '92vh',
    overflowY: 'auto',
    borderRadius: 14,
    colorScheme: 'light dark',
    background: 'Canvas',
    color: 'CanvasText',
    font: "15px/1.4 -apple-system, 'Segoe UI', Roboto, sans-serif",
  },
  row: { display: 'flex', alignItems: 'center', borderBottom: '1px solid #8884' },
  title: { flex: 1, margin: 0, fontSize: 17, textAlign: 'center' },
  text: { display: 'block', margin: 14, whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' },
  fileName: { flex: 1, padding: '8px 0 8px 14px', fontWeight: 600, overflowWrap: 'anywhere' },
  action: {
    padding: 14,
    border: 0,
    background: 'none',
    color: 'light-dark(#0A58CA, #71C7F2)',
    font: 'inherit',
    textDecoration: 'none',
    cursor: 'pointer',
  },
} satisfies Record<string, CSSProperties>;
