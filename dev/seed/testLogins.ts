import type { Role } from '@aboio/domain/access';

export interface TestLogin {
  role: Role;
  name: string;
  email: string;
}

export const TEST_PASSWORD = 'aboio-demo';

export const TEST_LOGINS: readonly TestLogin[] = [
  { role: 'owner', name: 'Proprietário Demo', email: 'proprietario@aboio.test' },
  { role: 'manager', name: 'Gerente Demo', email: 'gerente@aboio.test' },
  { role: 'field', name: 'Vaqueiro Demo', email: 'vaqueiro@aboio.test' },
  { role: 'tech', name: 'Veterinária Demo', email: 'veterinaria@aboio.test' },
  { role: 'finance', name: 'Financeiro Demo', email: 'financeiro@aboio.test' },
];
