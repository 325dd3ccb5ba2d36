export const durationsMs = {
  select: 160,
  repetition: 180,
  page: 300,
  completionTick: 400,
  completionRays: 500,
  rowStagger: 80,
} as const;
