import { DomainError } from '@/domain/common/domain-error';
import { MINUTE_MS } from '@/domain/common/time';
import { listJobActions, STATUS_BY_ACTION } from '@/domain/jobs/job-actions';
import { createStatusChanges } from '@/domain/jobs/transitions';
import { buildAnswerChange, buildNoteChange, buildTaskChange } from '../job-edits';
import { SimulatedDevice } from './device';
import { RecordingServer } from './server';

const pickOption = (options, choice) => options[choice % options.length];

const CHANGES_BY_STEP = {
  advanceStatus: (job, choice) => {
    const action = pickOption(listJobActions(job), choice);
    return action ? createStatusChanges(job, STATUS_BY_ACTION[action]) : [];
  },
  toggleTask: (job, choice) => {
    const task = pickOption(job.tasks, choice);
    return [buildTaskChange(task.id, !task.done)];
  },
  answer: (_job, choice) => [
    buildAnswerChange(pickOption(['torque', 'odometer'], choice), String(80 + choice)),
  ],
  addNote: (_job, choice) => [buildNoteChange(`Note ${choice}`)],
  takeCash: () => [{ kind: 'cash' }],
  giveUp: (_job, choice) => [{ kind: 'couldNotComplete', reason: `Reason ${choice}` }],
};

const OTHER_STEPS = {
  addPhoto: async ({ device, job, choice }) => {
    const photo = { id: device.createId(), ownerId: device.author.id };
    await device.outbox.queuePhoto(job, photo, pickOption(['before', 'after'], choice));
    device.localPhotoIds.add(photo.id);
  },
  sendMessage: ({ device, choice }) => device.outbox.queueMessage('thread', `Message ${choice}`),
  changeLink: ({ device, choice }) => {
    device.link = pickOption(['up', 'up', 'down', 'down', 'losingReplies'], choice);
    device.storage.isFull = false;
  },
  restart: ({ device }) => device.restart(),
  fillStorage: ({ device }) => {
    device.storage.isFull = true;
  },
  fireTrigger: ({ server, job }) => server.fireTrigger(job.id),
  receiveJob: ({ device, jobIndex }) => device.receiveJob(jobIndex),
  repeatDelivery: ({ server, choice }) =>
    server.batches.length > 0 && server.receiveBatch(pickOption(server.batches, choice)),
  cancel: ({ server, job }) => server.cancelJob(job.id),
  reassign: ({ server, job, choice, fitter }) =>
    server.reassignJob(job.id, pickOption([fitter.id, 'another-fitter', null], choice)),
};

async function runStep(step) {
  const { name, device, job, choice } = step;
  try {
    if (name in OTHER_STEPS) await OTHER_STEPS[name](step);
    else await device.outbox.queueChanges(job, CHANGES_BY_STEP[name](job, choice), device.author);
  } catch (error) {
    // The app refused the tap with a message, so there is nothing to deliver.
    if (!(error instanceof DomainError)) throw error;
  }
  await device.outbox.flushQueues();
}

/** Plays `shift` on a fitter's and an admin's device, then restores the link and lets both sync. */
export async function runShift({ steps, clockErrorMs }, { database, clock, jobs, fitter, admin }) {
  const server = new RecordingServer(database, clock);
  const devices = {
    fitter: new SimulatedDevice({ author: fitter, server, jobs, clockErrorMs }),
    admin: new SimulatedDevice({ author: admin, server, jobs, clockErrorMs: 0 }),
  };
  for (const step of steps) {
    clock.now += 5 * MINUTE_MS;
    const device = devices[step.role];
    await runStep({ ...step, server, device, fitter, job: device.getShownJob(step.jobIndex) });
  }

  for (const device of Object.values(devices)) {
    device.link = 'up';
    device.storage.isFull = false;
    await device.outbox.flushQueues();
    // An uploaded photo queues its own edit.
    await device.outbox.flushQueues();
  }
  for (const [jobIndex, job] of jobs.entries()) {
    await server.fireTrigger(job.id);
    for (const device of Object.values(devices)) await device.receiveJob(jobIndex);
  }
  return {
    server,
    devices: Object.values(devices),
    jobs: devices.admin.savedJobs,
    conflictNotes: await database.listConflictNotes(),
  };
}
