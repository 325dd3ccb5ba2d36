import { AREAS, type Area } from '@/types/catalog';
import type { ClassEffort, ReadyMadeId } from '@/types/classes';

export interface ReadyMadeClass {
  areas: readonly Area[];
  effort: ClassEffort;
  coverExerciseId: string;
  /** In playing order. A move lists its exercise, then the easier or gentler ones that stand in. */
  moves: readonly (readonly string[])[];
  /** Silence after the closing words. */
  stillnessSeconds?: number;
}

export const READY_MADE_CLASSES: Record<ReadyMadeId, ReadyMadeClass> = {
  // From lying to sitting, with no loaded flexion of a spine that has just been in bed.
  'morning-wake-up': {
    areas: AREAS,
    effort: 'light',
    coverExerciseId: 'cat-cow',
    moves: [
      ['full-body-stretch', 'lateral-rib-breathing'],
      ['pelvic-tilts'],
      ['knee-sways', 'bent-knee-fall-out'],
      ['knee-folds', 'heel-slides'],
      ['bridge', 'glute-squeeze'],
      ['cat-cow', 'baby-swan'],
      ['bird-dog', 'all-fours-leg-slide', 'prone-leg-lift'],
      ['seated-chest-expansion'],
    ],
  },
  'desk-break': {
    areas: ['posture'],
    effort: 'stretch',
    coverExerciseId: 'mermaid',
    moves: [
      ['chin-nod'],
      ['chest-opener', 'shoulder-blade-reach'],
      ['cat-cow', 'shoulder-blade-reach'],
      ['hip-flexor-stretch', 'knee-stirs'],
      ['mermaid', 'seated-chest-expansion'],
    ],
  },
  'stiff-back': {
    areas: ['back'],
    effort: 'stretch',
    coverExerciseId: 'sphinx-stretch',
    moves: [
      ['lateral-rib-breathing'],
      ['pelvic-tilts'],
      ['knee-stirs'],
      ['knees-to-chest', 'hamstring-stretch'],
      ['knee-sways', 'bent-knee-fall-out'],
      ['book-opening', 'chest-opener'],
      ['sphinx-stretch', 'baby-swan'],
      ['cat-cow'],
      ['rock-back'],
      ['childs-pose', 'full-body-stretch', 'chest-opener'],
    ],
  },
  // From all fours down to lying on her back, where the stillness finds her.
  'before-bed': {
    areas: AREAS,
    effort: 'stretch',
    coverExerciseId: 'childs-pose',
    moves: [
      ['cat-cow', 'pelvic-tilts'],
      ['childs-pose', 'knees-to-chest', 'chin-nod'],
      ['book-opening', 'chest-opener'],
      ['hamstring-stretch'],
      ['figure-four-stretch', 'knee-stirs'],
      ['knee-sways', 'bent-knee-fall-out'],
      ['butterfly-stretch', 'full-body-stretch'],
      ['lateral-rib-breathing'],
    ],
    stillnessSeconds: 90,
  },
  // The catalog's exercises of the traditional sequence, between a warm-up and a rest.
  'classical-mat': {
    areas: AREAS,
    effort: 'strong',
    coverExerciseId: 'teaser',
    moves: [
      ['lateral-rib-breathing'],
      ['pelvic-tilts'],
      ['hundred', 'hundred-prep', 'knee-press'],
      ['roll-up', 'assisted-roll-up', 'half-roll-back', 'heel-slides'],
      ['single-leg-circles', 'knee-stirs'],
      ['rolling-like-a-ball', 'knees-to-chest'],
      ['single-leg-stretch', 'toe-taps'],
      ['double-leg-stretch', 'dead-bug', 'knee-folds'],
      ['scissors', 'straight-leg-raise'],
      ['criss-cross', 'oblique-curl'],
      ['spine-stretch-forward', 'seated-hinge'],
      ['saw'],
      ['swan-press', 'baby-swan'],
      ['single-leg-kick', 'prone-leg-lift'],
      ['double-leg-kick', 'dart', 'prone-arm-lift'],
      ['shoulder-bridge', 'single-leg-bridge', 'marching-bridge', 'bridge'],
      ['spine-twist', 'seated-chest-expansion'],
      ['side-kick-front-and-back', 'side-lying-leg-lift'],
      ['teaser', 'single-leg-teaser', 'chest-lift'],
      ['swimming', 'slow-swimming'],
      ['leg-pull-front', 'forearm-plank', 'forearm-plank-on-knees'],
      ['kneeling-side-kick', 'side-lying-leg-circles'],
      ['side-bend', 'side-plank', 'side-plank-on-knees'],
      ['knee-push-up', 'box-push-up', 'triceps-floor-press'],
      ['childs-pose', 'full-body-stretch', 'chest-opener'],
    ],
  },
};
