import { getFarm, getFarmToday } from '@/database/farms';
import { listDueDoses } from '@/features/health/repositories/dueDoseRepository';
import { listHelpEntries } from '@/features/support/helpSearch';

const SCREENS_WITHOUT_PARAMS = `
  AnimalBatchForm AnimalDuplicates BreedList Breeding ChangePassword DeleteAccount DeviceLog Devices
  Diagnostics EnableLock FarmDetail FarmExport FarmPicker FarmSettings FirstSteps Health HerdImport
  InviteCode JoinFarm MovementForm MovementHistory NewAccountTransfer NewFarm NewInvite OpenProblems
  PaddockImport PaddockMap Privacy Reminders Security SignIn Subscription Support SyncStatus Team
  TradeList TroughRound Voice WeighingSessionList WeighingSetup
`
  .trim()
  .split(/\s+/);

/** Returns the route parameters of each screen, with the ids of seeded rows. */
export async function getScreenParams(context) {
  async function getValue(source, column = 'id') {
    return (await context.database.getOne(`SELECT ${column} AS value FROM ${source}`)).value;
  }

  const today = await getFarmToday(context);
  const { permissions } = await getFarm(context);
  const [dose] = await listDueDoses(context, { today });
  const accountId = await getValue('financialAccounts');
  const animalId = await getValue("animals WHERE status = 'active' AND lastWeightKg IS NOT NULL");
  const costCentreId = await getValue('entries WHERE costCentreId IS NOT NULL', 'costCentreId');
  const entryId = await getValue('entries ORDER BY dueDate DESC');
  const lotId = await getValue("animals WHERE status = 'active'", 'lotId');
  const movementId = await getValue("movements WHERE reason = 'sale'");
  const paddockId = await getValue("animals WHERE status = 'active'", 'paddockId');
  const sessionId = await getValue('weighingSessions');
  const tradeId = await getValue('trades');
  const transactionId = await getValue(
    'cashTransactions WHERE entryId IS NULL AND transferId IS NULL',
  );
  const transferId = await getValue('cashTransactions WHERE transferId IS NOT NULL', 'transferId');

  const email = 'member@aboio.test';
  const grant = { email, role: 'manager', permissions };
  const link = { linkType: 'lot', linkId: lotId };
  const period = { startDate: '2026-01-01', endDate: today };
  const code = 'ABCD2345';

  return {
    ...Object.fromEntries(SCREENS_WITHOUT_PARAMS.map((name) => [name, undefined])),
    AccountStatement: { accountId },
    AnimalDetail: { animalId },
    AnimalForm: { animalId },
    AnimalList: { title: 'Lote', lotId },
    BreedingEventDetail: { eventId: await getValue('breedingEvents') },
    BreedingEventForm: {},
    CashTransactionDetail: { transactionId },
    Chute: { sessionId },
    CostCentreForm: { costCentreId },
    CostCentreLedger: { costCentreId, period },
    DevicePairing: { type: 'scale' },
    DueDose: { doseKey: dose.key },
    EditAccountTransfer: { transferId },
    EditCashTransaction: { transactionId },
    EditEntry: { entryId },
    EditTrade: { tradeId },
    EntryDetail: { entryId },
    FenceSurvey: { paddockId },
    FinancialAccountForm: { accountId },
    HelpArticle: { article: listHelpEntries()[0].article },
    InviteAccount: { code, preview: { ...grant, farmName: 'Fazenda', inviterName: 'owner' } },
    IssuedInvite: {
      invite: { ...grant, code, expiresAt: `${today}T23:00:00.000Z`, mailDelivery: 'sent' },
    },
    LinkedLedger: { link, name: 'Lote' },
    LotDetail: { lotId },
    LotForm: { lotId },
    Member: { member: { ...grant, userId: 'member', name: 'manager', lastSyncedAt: null } },
    Milk: {},
    MovementDetail: { movementId },
    MovementPricing: { draft: { reason: 'sale', date: today, animalIds: [animalId], notes: '' } },
    NewCashTransaction: { direction: 'expense' },
    NewEntry: { kind: 'payable' },
    NewTrade: { movementIds: [movementId] },
    NewWeighing: { animalId },
    PaddockDetail: { paddockId },
    PaddockForm: { paddockId },
    PregnancyCheck: { lotId: null },
    ReadingDetail: { readingId: await getValue('readings') },
    ReadingForm: { type: 'trough' },
    ReadingList: {},
    Report: { reportId: 'births', selection: { lotId } },
    ReportSources: { period },
    ResetCodeRequest: { email },
    ResetPassword: { email },
    Settlement: { entryId },
    TradeDetail: { tradeId },
    TreatmentDetail: { treatmentId: await getValue('treatments') },
    TreatmentForm: {},
    WeighingCorrection: { weighingId: await getValue('weighings') },
    WeighingSummary: { sessionId },
  };
}
