import type { ComponentType } from 'react';

import type { SupportLinks } from '@/config/env';

import type { Billing } from './billing';
import type { DocumentTransfer } from './documentTransfer';
import type { FileStorage } from './fileStorage';
import type { GoogleSignIn } from './googleSignIn';
import type { PhotoLibrary } from './photoLibrary';
import type { ReminderScheduler } from './reminderScheduler';
import type { TokenStorage } from './tokenStorage';

/** The dependencies that differ between the production entry, the dev entry and the tests. */
export interface Services {
  /** Base URL of the API server, without a trailing slash. */
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  billing: Billing;
  documentTransfer: DocumentTransfer;
  fileStorage: FileStorage;
  /** Null when the build has no Google client id for this platform. */
  googleSignIn: GoogleSignIn | null;
  photoLibrary: PhotoLibrary;
  reminderScheduler: ReminderScheduler;
  supportLinks: SupportLinks;
  tokenStorage: TokenStorage;
  /** Rendered above every screen, for a service that draws its own interface. */
  Overlay?: ComponentType;
  /** Further sign-in methods, rendered below the email form. */
  ExtraSignInOptions?: ComponentType;
}

let currentServices: Services | undefined;

/** Called once by the entry point, before the first render. */
export function setServices(services: Services): void {
  currentServices = services;
}

/** Returns the entry point's services. Call it where they are used, never at module scope. */
export function getServices(): Services {
  if (!currentServices) throw new Error('getServices was called before setServices');
  return currentServices;
}
