import type { ExpenseFormValues } from '@/domain/expense-form';
import type { AutosavedForm } from '@/hooks/autosaved-form';

export type ExpenseForm = AutosavedForm<ExpenseFormValues>;

export type ExpenseFormProps = { form: ExpenseForm };
