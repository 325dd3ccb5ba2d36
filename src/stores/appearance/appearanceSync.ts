import type { Runtime } from '@/stores/runtime';

/** Keeps the app's colour scheme equal to the stored preference. */
export function startAppearanceSync({ records, services }: Runtime): () => void {
  services.appearance.setPreference(records.getState().appearance.theme);
  return records.subscribe(({ appearance }, previous) => {
    if (appearance.theme !== previous.appearance.theme) {
      services.appearance.setPreference(appearance.theme);
    }
  });
}
