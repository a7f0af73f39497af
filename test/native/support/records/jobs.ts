import { buildJob } from '@/dev/sample-data/build-records';
import { DAY_MS, HOUR_MS } from '@/domain/common/time';
import { fitter, NOW, tirePrices } from './accounts';

const [{ id: priceId, tireSize, brand, model }] = tirePrices;
const assignment = { fitterId: fitter.id, fitterName: fitter.name };
const recordedWork = {
  photoUrls: ['jobs/started/photos/0'],
  notes: [{ id: 'note', authorId: fitter.id, authorName: fitter.name, text: 'New valve', at: NOW }],
  formAnswers: { tread_frontLeft: '9', signerName: 'Dana Reyes', signature: 'M10 10L90 60' },
};

export const bookedJob = buildJob({ id: 'booked', slotStart: NOW + DAY_MS });

export const enRouteJob = buildJob({
  ...assignment,
  id: 'en-route',
  status: 'en_route',
  slotStart: NOW + 2 * HOUR_MS,
});

export const startedJob = buildJob({
  ...assignment,
  ...recordedWork,
  id: 'started',
  status: 'in_progress',
  slotStart: NOW,
  category: 'tire_replacement',
  wheelLockKey: 'no_key',
  tires: [{ priceId, tireSize, brand, model, quantity: 2 }],
});

export const completedJob = buildJob({
  ...assignment,
  ...recordedWork,
  id: 'completed',
  status: 'completed',
  statusHistory: [{ status: 'completed', at: NOW - HOUR_MS }],
  slotStart: NOW - 2 * HOUR_MS,
  paymentStatus: 'paid',
  receiptNumber: 1001,
});

export const extraQuote = {
  id: 'extra-quote',
  jobId: startedJob.id,
  linkedJobId: 'linked',
  title: 'Pressure sensor',
  description: 'The rear left sensor is cracked.',
  priceCents: 6000,
  durationMin: 30,
  guaranteeMonths: 12,
  photoUrls: [],
  status: 'sent',
  createdAt: NOW,
};

export const conflictNote = {
  id: 'conflict-note',
  jobId: startedJob.id,
  jobReference: startedJob.reference,
  authorId: fitter.id,
  authorName: fitter.name,
  reason: 'overwritten',
  change: { kind: 'task', taskId: 'task-0', done: true },
  taskLabel: 'Patch the tire',
  previousValue: false,
  at: NOW,
  createdAt: NOW,
};
