export type PilotRole = 'PIC' | 'SIC' | 'Both';

export type Pilot = {
  id: string;
  name: string;
  certificateNumber: string | null;
  role: PilotRole;
  isArchived: boolean;
};

export type Passenger = {
  id: string;
  name: string;
  company: string | null;
  notes: string | null;
  isArchived: boolean;
};
