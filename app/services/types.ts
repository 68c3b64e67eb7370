import type { NativeComponents } from './componentTypes';

// Every `path` in these interfaces is an absolute path, never a URI.

/** A key-value database. One call takes at most 999 keys. */
export interface RecordDatabase {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all entries in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

type FileEncoding = 'utf8' | 'base64';

export interface FileEntry {
  name: string;
  size: number;
}

/** `write`, `copy` and `move` create the destination's parent directory. */
export interface FileService {
  /** Persistent. Its path can change between launches. */
  documentDirectory: string;
  /** Temporary. The system may clear it. */
  cacheDirectory: string;
  /** Returns the URI that an image or PDF view loads. */
  getUri(path: string): string;
  read(path: string, encoding: FileEncoding): Promise<string>;
  write(path: string, content: string, encoding: FileEncoding): Promise<void>;
  /** Recursive. A missing `path` is not an error. */
  remove(path: string): Promise<void>;
  /** Rejects when `destinationPath` exists. */
  copy(sourcePath: string, destinationPath: string): Promise<void>;
  /** Moves a file or a directory. Rejects when `destinationPath` exists. */
  move(sourcePath: string, destinationPath: string): Promise<void>;
  exists(path: string): Promise<boolean>;
  makeDirectory(path: string): Promise<void>;
  /** Lists the files directly in `path`. A missing directory is empty. */
  listFiles(path: string): Promise<FileEntry[]>;
  getSize(path: string): Promise<number>;
  getFreeSpace(): Promise<number>;
}

export type PermissionStatus = 'granted' | 'denied' | 'unavailable';

export interface PermissionService {
  requestCamera(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}

export type PhotoSelection =
  | {
      status: 'selected';
      /** Temporary copies, which the caller deletes. */
      paths: string[];
      /** Selected photos that the system could not provide. */
      failedCount: number;
    }
  | { status: 'canceled' }
  | { status: 'denied' };

export interface PhotoLibraryService {
  /** `maxCount` must be at least 1. */
  selectPhotos(maxCount: number): Promise<PhotoSelection>;
}

export interface ResizeOptions {
  /** Upper bound of the long edge in pixels. An image is never enlarged. */
  maxEdge: number;
  format: 'jpeg' | 'png';
  /** 0..100 */
  quality: number;
}

export interface ResizedImage {
  /** A new file in the cache directory, upright and without metadata. */
  path: string;
  width: number;
  height: number;
}

export interface ImageResizerService {
  resizeImage(path: string, options: ResizeOptions): Promise<ResizedImage>;
}

export interface PdfRequest {
  html: string;
  /** Page dimensions and margin in points. */
  pageWidth: number;
  pageHeight: number;
  pageMargin: number;
}

export interface PdfService {
  /**
   * Resolves to the path of a non-empty temporary PDF, or rejects, also on
   * timeout. The service applies the margin; `html` has no `@page` rule.
   */
  createPdf(request: PdfRequest): Promise<string>;
}

export interface SharedFile {
  /** Must be inside the cache directory. Its base name is what the user sees. */
  path: string;
  mimeType: string;
}

export interface ShareService {
  /** Resolves when the share sheet closes, whether or not the file was sent. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface SelectedDocument {
  /** A temporary copy, alone in `directory`, which the caller deletes. */
  path: string;
  directory: string;
  /** The original file name, when the system provides it. */
  name?: string;
}

export interface DocumentService {
  /** Resolves to `undefined` when the user cancels. */
  selectDocument(
    kind: 'backup' | 'spreadsheet',
  ): Promise<SelectedDocument | undefined>;
  /** Opens the system's save dialog. */
  saveDocument(file: SharedFile): Promise<'saved' | 'canceled'>;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed size that the archive declares. */
  size: number;
  isDirectory: boolean;
  isEncrypted: boolean;
}

/** Receives a fraction in 0..1. */
export type ProgressListener = (fraction: number) => void;

export interface ArchiveService {
  /** Writes a flat zip of the files in each source directory and each source file. */
  createArchive(
    sourcePaths: string[],
    archivePath: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
  /** Rejects when the file is not a readable zip. */
  listEntries(archivePath: string): Promise<ArchiveEntry[]>;
  /** Extracts each of `entryPaths` to `<outputDirectory>/<entry path>`. */
  extractEntries(
    archivePath: string,
    entryPaths: string[],
    outputDirectory: string,
    onProgress?: ProgressListener,
  ): Promise<void>;
}

export interface AlertOptions {
  title: string;
  message?: string;
}

export interface ConfirmationOptions extends AlertOptions {
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface DialogService {
  showAlert(options: AlertOptions): Promise<void>;
  /** Resolves to `false` when the user cancels or dismisses the dialog. */
  requestConfirmation(options: ConfirmationOptions): Promise<boolean>;
}

export type HapticFeedback = 'selection' | 'success' | 'warning';

export interface DeviceLocale {
  languageTag: string;
  regionCode?: string;
  currencyCode?: string;
}

/** Everything that the app needs from the device. The entry point provides it. */
export interface Services {
  openDatabase(name: string): Promise<RecordDatabase>;
  files: FileService;
  permissions: PermissionService;
  photoLibrary: PhotoLibraryService;
  imageResizer: ImageResizerService;
  pdf: PdfService;
  share: ShareService;
  documents: DocumentService;
  archive: ArchiveService;
  dialogs: DialogService;
  components: NativeComponents;
  triggerHaptic(feedback: HapticFeedback): void;
  /** Opens a `tel:` or `mailto:` URL. Rejects when no app handles it. */
  openUrl(url: string): Promise<void>;
  hideSplashScreen(): void;
  getLocale(): DeviceLocale;
  getCurrentTime(): Date;
  createId(): string;
  appVersion: string;
}
