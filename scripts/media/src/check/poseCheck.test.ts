import { describe, expect, it } from 'vitest';
import { listViolations } from './poseCheck';

function createSlideFrames(...distances) {
  return distances.map((metres) => [{ description: 'footL slides', metres, limit: 0.003 }]);
}

describe('listViolations', () => {
  it('accepts measurements up to the limit', () => {
    expect(listViolations(createSlideFrames(0, 0.003))).toEqual([]);
  });

  it('reports only the worst frame of a violation', () => {
    expect(listViolations(createSlideFrames(0, 0.005, 0.012, 0.004))).toEqual([
      'footL slides by 12 mm at time 0.50 (limit 3 mm)',
    ]);
  });
});
