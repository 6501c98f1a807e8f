import type { AppClient } from '@weeknight/client/app-client.ts';
import { getErrorMessage, NetworkError } from '@weeknight/client/api/errors.ts';
import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import type { ImportJob } from '@weeknight/core/import/import-job.ts';
import { createEmptyDraft, type DraftUpdate } from '@weeknight/core/import/recipe-draft.ts';
import { type ActorRefFrom, assign, fromPromise, setup } from 'xstate';
import { type ImportProgress, NO_PROGRESS, readSubmittedText } from './import-progress.ts';

const POLL_INTERVAL_MS = 300;
const OFFLINE_RETRY_INTERVAL_MS = 2000;

interface ImportContext {
  api: AppClient['api'];
  generateId: () => string;
  progress: ImportProgress;
}

type ImportEvent =
  | { type: 'submitText' | 'changeText'; text: string }
  | { type: 'updateDraft'; update: DraftUpdate }
  | { type: 'discardText' | 'enterManually' | 'reset' | 'save' };

export const importMachine = setup({
  types: { context: {} as ImportContext, input: {} as ImportContext, events: {} as ImportEvent },
  actors: {
    // The request is idempotent, so it creates the job, polls it, and resumes it after a restart.
    requestJob: fromPromise<ImportJob, ImportContext>(({ input: { api, progress } }) =>
      api.requestJson(IMPORT_ENDPOINTS.createJob, {
        params: { id: progress.jobId ?? '' },
        body: { url: progress.url ?? '' },
      }),
    ),
  },
  actions: {
    updateProgress: assign(({ context }, changes: Partial<ImportProgress>) => ({
      progress: { ...context.progress, ...changes },
    })),
  },
}).createMachine({
  id: 'import',
  context: ({ input }) => input,
  initial: 'routing',
  on: {
    submitText: {
      target: '.routing',
      actions: {
        type: 'updateProgress',
        params: ({ context, event }) =>
          readSubmittedText(event.text, context.generateId(), context.progress.url),
      },
    },
    changeText: {
      target: '.pastingText',
      actions: {
        type: 'updateProgress',
        params: ({ event }) => ({ text: event.text, jobId: null, errorMessage: null }),
      },
    },
    enterManually: {
      target: '.editing',
      actions: {
        type: 'updateProgress',
        params: ({ context }) => ({
          ...NO_PROGRESS,
          draft: { ...createEmptyDraft(), sourceUrl: context.progress.url },
        }),
      },
    },
    reset: { target: '.enteringLink', actions: { type: 'updateProgress', params: NO_PROGRESS } },
  },
  states: {
    routing: {
      always: [
        { guard: ({ context }) => context.progress.draft !== null, target: 'editing' },
        { guard: ({ context }) => context.progress.text !== null, target: 'pastingText' },
        { guard: ({ context }) => context.progress.jobId !== null, target: 'fetching' },
        { guard: ({ context }) => context.progress.url !== null, target: 'failed' },
        { target: 'enteringLink' },
      ],
    },
    enteringLink: {},
    pastingText: {
      on: {
        discardText: {
          target: 'routing',
          actions: { type: 'updateProgress', params: { text: null, errorMessage: null } },
        },
      },
    },
    fetching: {
      initial: 'requesting',
      states: {
        requesting: {
          invoke: {
            src: 'requestJob',
            input: ({ context }) => context,
            onDone: [
              {
                guard: ({ event }) => ['queued', 'parsing'].includes(event.output.status),
                target: 'waitingForServer',
              },
              {
                target: '#import.routing',
                actions: {
                  type: 'updateProgress',
                  params: ({ event: { output } }) => ({
                    jobId: null,
                    draft: output.draft,
                    errorMessage: output.error,
                  }),
                },
              },
            ],
            onError: [
              {
                guard: ({ event }) => event.error instanceof NetworkError,
                target: 'waitingForNetwork',
              },
              {
                target: '#import.failed',
                actions: {
                  type: 'updateProgress',
                  params: ({ event }) => ({
                    jobId: null,
                    errorMessage: getErrorMessage(event.error),
                  }),
                },
              },
            ],
          },
        },
        waitingForServer: { after: { [POLL_INTERVAL_MS]: 'requesting' } },
        waitingForNetwork: { after: { [OFFLINE_RETRY_INTERVAL_MS]: 'requesting' } },
      },
    },
    failed: {},
    editing: {
      on: {
        updateDraft: {
          actions: {
            type: 'updateProgress',
            params: ({ context: { progress }, event }) => ({
              draft: progress.draft && event.update(progress.draft),
            }),
          },
        },
        save: { target: 'saved', actions: { type: 'updateProgress', params: NO_PROGRESS } },
      },
    },
    saved: {},
  },
});

export type SendImportEvent = ActorRefFrom<typeof importMachine>['send'];
