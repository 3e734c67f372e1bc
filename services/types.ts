import type { ExportDocument, PaperSize } from '@/logic/export/types';
import type { FeedbackDeliveryResult, FeedbackMessage } from '@/logic/feedback/types';
import type { RulesetData } from '@/logic/ruleset/schema';

export type Unsubscribe = () => void;

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(task: () => Promise<void>): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface AppInfo {
  version: string;
  edition: string;
  /** The operating system and its version, such as "iOS 26.1". */
  operatingSystem: string;
  /** Null in a build without a community chat. */
  chatUrl: string | null;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
}

export type HapticEffect = 'selection' | 'impact' | 'error';

export interface LocalFile {
  uri: string;
  mimeType: string;
}

/** Creates files for sharing, in the cache directory. Each method rejects on a failed write. */
export interface FileExporter {
  writeFile(fileName: string, mimeType: string, content: string | Uint8Array): Promise<LocalFile>;
  writePdf(fileName: string, html: string, paperSize: PaperSize): Promise<LocalFile>;
  deleteFiles(): Promise<void>;
}

/** Cancellation resolves like success, or never settles (iOS); only a failure rejects. */
export interface ShareSheet {
  shareText(message: string): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface RenderedImage {
  pngBytes: Uint8Array;
  width: number;
  height: number;
}

export interface PickedFile {
  byteCount: number;
  readText(): Promise<string>;
  /** Deletes the picker's copy; never throws. Absent when the original is read in place. */
  deleteCopy?(): void;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export interface Connectivity {
  isOnline(): Promise<boolean>;
  subscribe(onChange: (isOnline: boolean) => void): Unsubscribe;
}

export interface FeedbackClient {
  /** Never rejects: a network error and a timeout are results. */
  sendMessage(message: FeedbackMessage): Promise<FeedbackDeliveryResult>;
}

/** Everything that differs between a phone, the browser preview and the tests. */
export interface AppServices {
  rulesetData: RulesetData;
  appInfo: AppInfo;
  sqlConnection: SqlConnection;
  keyValueStorage: KeyValueStorage;
  fileExporter: FileExporter;
  shareSheet: ShareSheet;
  clipboard: Clipboard;
  connectivity: Connectivity;
  /** Null in a build without a feedback endpoint. */
  feedbackClient: FeedbackClient | null;
  createId(): string;
  /** Returns an ISO 8601 timestamp in UTC. */
  getCurrentTime(): string;
  getDeviceLocale(): DeviceLocale;
  subscribeToForeground(onForeground: () => void): Unsubscribe;
  playHaptic(effect: HapticEffect): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  openWebPage(url: string): Promise<void>;
  /** Resolves to null when the player cancels. */
  pickFile(): Promise<PickedFile | null>;
  renderImage(document: ExportDocument): Promise<RenderedImage>;
}
