import type {
  Answer,
  Assessment,
  Attempt,
  AttemptStatus,
  ChoiceEdits,
  Credentials,
  Directory,
  EditedChoices,
  Institute,
  NewSavedSearch,
  PackedCutoffs,
  PartId,
  PasswordReset,
  Result,
  SavedSearch,
  Session,
  StartTry,
} from '@mcg/core';

/** The calls of one signed-in student. Each rejects with an `ApiError`. */
export interface StudentApi {
  refresh: () => Promise<Session>;
  signOut: () => Promise<void>;

  /** Null when `etag` is still current. */
  directory: (etag: string | null) => Promise<{ etag: string | null; directory: Directory } | null>;
  cutoffs: (year: number) => Promise<PackedCutoffs>;

  savedSearches: () => Promise<SavedSearch[]>;
  saveSearch: (search: NewSavedSearch) => Promise<SavedSearch>;
  renameSearch: (id: string, name: string) => Promise<SavedSearch>;
  deleteSearch: (id: string) => Promise<void>;

  /** With no edits it asks whether the list has changed. */
  editChoices: (request: ChoiceEdits) => Promise<EditedChoices>;

  assessment: () => Promise<Assessment>;
  attempts: () => Promise<Attempt[]>;
  attemptStatus: (attemptId: string) => Promise<AttemptStatus>;
  startPart: (partId: PartId, startTry?: StartTry) => Promise<Attempt>;
  saveAnswer: (answer: Answer) => Promise<void>;
  submitAttempt: (attemptId: string, timesReopened?: number) => Promise<Attempt>;
  /** Null until both parts are submitted. */
  result: () => Promise<Result | null>;
}

export interface Api {
  institute: () => Promise<Institute>;
  signIn: (credentials: Credentials) => Promise<Session>;
  resetPassword: (reset: PasswordReset) => Promise<void>;
  /** The token is fixed, so work begun for one student can never go out as the next. */
  withToken: (token: string) => StudentApi;
}

/** Hears the server's time, and the device's time when the request left. Both in epoch ms. */
export type ServerTimeListener = (serverTime: number, sentAt: number) => void;
