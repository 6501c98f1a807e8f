import type { AppClient } from '@weeknight/client/app-client.ts';
import { getErrorMessage, NetworkError } from '@weeknight/client/api/errors.ts';
import type { PageDownloader } from '@weeknight/client/import/device-page.ts';
import { retryThroughDevice } from '@weeknight/client/import/import-page.ts';
import { IMPORT_ENDPOINTS } from '@weeknight/core/import/import-endpoints.ts';
import type { ImportResult } from '@weeknight/core/import/import-job.ts';
import {
  createEmptyDraft,
  type DraftUpdate,
  type RecipeDraft,
} from '@weeknight/core/import/recipe-draft.ts';
import { type ActorRefFrom, assign, fromPromise, setup } from 'xstate';
import { type ImportProgress, NO_PROGRESS, readSubmittedText } from './import-progress.ts';

const POLL_INTERVAL_MS = 300;
const OFFLINE_RETRY_INTERVAL_MS = 2000;

interface ImportContext {
  api: AppClient['api'];
  downloadPage: PageDownloader;
  /** Whether the household already has a recipe from `url`. */
  hasImported: (url: string) => boolean;
  generateId: () => string;
  progress: ImportProgress;
}

type ImportEvent =
  | { type: 'submitText' | 'changeText'; text: string }
  | { type: 'updateDraft'; update: DraftUpdate }
  | { type: 'openDraft'; draft: RecipeDraft }
  | { type: 'discardText' | 'enterManually' | 'reset' | 'save' }
  | { type: 'allowDuplicate' | 'openPage' | 'closePage' | 'retry' };

/**
 * Resolves to null while the job runs. The request is idempotent, so it creates the job, polls it,
 * and resumes it after a restart.
 */
async function requestResult(context: ImportContext): Promise<ImportResult | null> {
  const { jobId, url } = context.progress;
  const job = await context.api.requestJson(IMPORT_ENDPOINTS.createJob, {
    params: { id: jobId ?? '' },
    body: { url: url ?? '' },
  });
  return ['queued', 'parsing'].includes(job.status) ? null : retryThroughDevice(context, job);
}

/** A short link shows to be a duplicate only in its draft, which has the resolved address. */
function isDuplicate({ progress, hasImported }: ImportContext): boolean {
  const { url, draft, text, allowsDuplicate } = progress;
  return url !== null && text === null && !allowsDuplicate && hasImported(draft?.sourceUrl ?? url);
}

export const importMachine = setup({
  types: { context: {} as ImportContext, input: {} as ImportContext, events: {} as ImportEvent },
  actors: {
    requestResult: fromPromise(({ input }: { input: ImportContext }) => requestResult(input)),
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
        params: ({ event }) => ({ text: event.text, errorMessage: null }),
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
    openDraft: {
      target: '.routing',
      actions: { type: 'updateProgress', params: ({ event }) => ({ draft: event.draft }) },
    },
    reset: { target: '.enteringLink', actions: { type: 'updateProgress', params: NO_PROGRESS } },
  },
  states: {
    routing: {
      always: [
        { guard: ({ context }) => isDuplicate(context), target: 'duplicate' },
        { guard: ({ context }) => context.progress.draft !== null, target: 'editing' },
        { guard: ({ context }) => context.progress.text !== null, target: 'pastingText' },
        { guard: ({ context }) => context.progress.jobId !== null, target: 'fetching' },
        { guard: ({ context }) => context.progress.url !== null, target: 'failed' },
        { target: 'enteringLink' },
      ],
    },
    enteringLink: {},
    duplicate: {
      on: {
        allowDuplicate: {
          target: 'routing',
          actions: { type: 'updateProgress', params: { allowsDuplicate: true } },
        },
      },
    },
    pastingText: {
      on: {
        discardText: {
          target: 'routing',
          actions: {
            type: 'updateProgress',
            // A link that has not failed continues to be fetched.
            params: ({ context: { progress, generateId } }) => ({
              text: null,
              errorMessage: null,
              jobId: progress.url && !progress.failure ? (progress.jobId ?? generateId()) : null,
            }),
          },
        },
      },
    },
    fetching: {
      initial: 'requesting',
      states: {
        requesting: {
          invoke: {
            src: 'requestResult',
            input: ({ context }) => context,
            onDone: [
              {
                guard: ({ event }) => event.output === null,
                target: 'waitingForServer',
              },
              {
                target: '#import.routing',
                actions: {
                  type: 'updateProgress',
                  params: ({ event: { output } }) => ({
                    jobId: null,
                    draft: output?.draft ?? null,
                    failure: output?.failure ?? null,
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
    failed: {
      on: {
        openPage: 'browsing',
        retry: {
          target: 'fetching',
          actions: {
            type: 'updateProgress',
            params: ({ context }) => ({
              jobId: context.generateId(),
              failure: null,
              errorMessage: null,
            }),
          },
        },
      },
    },
    browsing: { on: { closePage: 'failed' } },
    editing: {
      // A member who imports the same link meanwhile must not take this user out of the draft.
      entry: { type: 'updateProgress', params: { allowsDuplicate: true } },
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
