import { migrateCoach } from '@/storage/migration/coachStep';

test.each([
  [true, 'own'],
  [false, 'still-water'],
])('keepsMusicPlaying %s becomes the music "%s"', (keepsMusicPlaying, music) => {
  const { coach } = migrateCoach({ coach: { mode: 'countsOnly', keepsMusicPlaying } });

  expect(coach).toEqual({
    mode: 'countsOnly',
    voice: 'female',
    pace: 'normal',
    music,
    musicVolume: 0.5,
  });
});
