// Records that exist once per date or exercise get the same id on every device,
// so two offline writes meet as one record.

export const SETTINGS_ID = "settings";

export const weightId = (userId: string, date: string): string =>
  `${userId}_${date}`;

export const exercisePrefId = (exerciseId: string): string =>
  `pref_${exerciseId}`;

export const noteId = (date: string, exerciseId: string): string =>
  `note_${date}_${exerciseId}`;

export const dayOrderId = (date: string): string => `order_${date}`;
