import * as yup from 'yup';
import type { ExpenseCategory, QuantityUnit } from './expense';
import { createOptionalTextSchema, createRequiredTextSchema, TEXT_LIMITS } from './field-schemas';
import type { PilotRole } from './people';

const nameSchema = createRequiredTextSchema('Name', TEXT_LIMITS.name);

export type PilotFormValues = {
  name: string;
  certificateNumber: string;
  role: PilotRole;
  isOwnPilot: boolean;
};

export const pilotSchema = yup.object({
  name: nameSchema,
  certificateNumber: createOptionalTextSchema('Certificate number', TEXT_LIMITS.name),
  role: yup.string<PilotRole>().required(),
  isOwnPilot: yup.boolean().required(),
});

export type PassengerFormValues = { name: string; company: string; notes: string };

export const passengerSchema = yup.object({
  name: nameSchema,
  company: createOptionalTextSchema('Company', TEXT_LIMITS.name),
  notes: createOptionalTextSchema('Notes', TEXT_LIMITS.paragraph),
});

export type ExpenseTypeFormValues = {
  name: string;
  category: ExpenseCategory;
  quantityUnit: QuantityUnit | null;
};

export const expenseTypeSchema = yup.object({
  name: nameSchema,
  category: yup.string<ExpenseCategory>().required(),
  quantityUnit: yup.string<QuantityUnit>().defined().nullable(),
});

export type PaymentTypeFormValues = { name: string; isReimbursed: boolean };

export const paymentTypeSchema = yup.object({
  name: nameSchema,
  isReimbursed: yup.boolean().required(),
});
