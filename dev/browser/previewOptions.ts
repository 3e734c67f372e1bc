import type { WarbandList } from '@/logic/lists/types';
import type { RulesetData } from '@/logic/ruleset/schema';

/** What a Playwright script can set before the page loads. */
export interface PreviewOptions {
  /** Stored before the app starts. */
  lists?: WarbandList[];
  /** Run after `lists` are stored, to prepare states such as a failing write. */
  sql?: string;
  /** Replaces the bundled ruleset. */
  rulesetData?: RulesetData;
  /** Null simulates a build without a feedback endpoint. The default is the local endpoint. */
  feedbackUrl?: string | null;
  chatUrl?: string;
}

declare global {
  interface Window {
    previewOptions?: PreviewOptions;
    /** Lets a Playwright script wait for the writes to finish before it reloads the page. */
    isTransactionOpen?: boolean;
  }
}
