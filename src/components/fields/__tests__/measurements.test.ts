import {
  getMeasurementValues,
  parseHeight,
  parseMeasurements,
  parseWeight,
} from '@/components/fields/measurements';
import { switchUnitSystem } from '@/components/fields/switchUnitSystem';

function createValues(inputs) {
  return { ...getMeasurementValues({}), ...inputs };
}

function createImperialValues(inputs) {
  return createValues({ unitSystem: 'imperial', ...inputs });
}

function applySwitch(values, unitSystem, savedValues = createValues({})) {
  return { ...values, ...switchUnitSystem(values, unitSystem, savedValues) };
}

describe('parseWeight', () => {
  it.each(['62,5', '62.5', ' 62 , 5 ', '62.5kg', '62,5 KG', '６２.５'])(
    'case 15: reads "%s" as 62.5 kg',
    (kilograms) => {
      expect(parseWeight(createValues({ kilograms }))).toEqual({ value: 62.5 });
    },
  );

  it.each(['', '  '])('case 15: leaves "%s" unset', (kilograms) => {
    expect(parseWeight(createValues({ kilograms }))).toEqual({});
  });

  it.each(['62,5,1', '29.9', '250.1', '-62', '1e2', 'kg', '140 lb'])(
    'case 15: refuses "%s" and names the range',
    (kilograms) => {
      expect(parseWeight(createValues({ kilograms }))).toEqual({
        error: 'Enter a weight from 30 to 250 kg',
      });
    },
  );

  it('converts pounds', () => {
    expect(parseWeight(createImperialValues({ pounds: '140 lbs' }))).toEqual({ value: 63.5 });
  });
});

describe('parseHeight', () => {
  it.each(["5'6", '1.68', '99', '231'])('case 16: refuses "%s" as centimetres', (centimetres) => {
    expect(parseHeight(createValues({ centimetres }))).toEqual({
      error: 'Enter a height from 100 to 230 cm',
    });
  });

  it.each([
    ['5', '6'],
    ['5 ft', '6 in'],
    [`5'6"`, ''],
    ['', '66'],
  ])('reads feet "%s" and inches "%s" as 167.64 cm', (feet, inches) => {
    expect(parseHeight(createImperialValues({ feet, inches }))).toEqual({ value: 167.64 });
  });

  it.each([
    ['5.6', ''],
    ['5', '12'],
    ["5'6", '2'],
  ])('refuses the ambiguous feet "%s" and inches "%s"', (feet, inches) => {
    expect(parseHeight(createImperialValues({ feet, inches })).error).toMatch('3 ft 4 in');
  });
});

describe('saved measurements', () => {
  it('case 17: shows 5 ft 6 in again', () => {
    const saved = parseMeasurements(createImperialValues({ feet: '5', inches: '6' }));

    expect(getMeasurementValues(saved)).toMatchObject({ feet: '5', inches: '6' });
  });

  it.each([
    ['metric', 100, 30],
    ['metric', 230, 250],
    ['imperial', 100, 30],
    ['imperial', 230, 250],
  ])('accepts the limits in %s units: %d cm, %d kg', (unitSystem, heightCm, weightKg) => {
    const parsed = parseMeasurements(getMeasurementValues({ unitSystem, heightCm, weightKg }));

    expect(parsed.heightCm).toBeCloseTo(heightCm, 0);
    expect(parsed.weightKg).toBe(weightKg);
  });
});

describe('switchUnitSystem', () => {
  const metricValues = createValues({ centimetres: '168', kilograms: '62,5' });

  it('converts both quantities', () => {
    expect(applySwitch(metricValues, 'imperial')).toMatchObject({
      feet: '5',
      inches: '6',
      pounds: '137.8',
    });
  });

  it('shows the typed text again after a round trip', () => {
    const values = applySwitch(applySwitch(metricValues, 'imperial'), 'metric');

    expect(values).toMatchObject({ centimetres: '168', kilograms: '62,5' });
  });

  it('converts an edit that was made in the other unit', () => {
    const editedValues = { ...applySwitch(metricValues, 'imperial'), inches: '8' };

    expect(applySwitch(editedValues, 'metric').centimetres).toBe('172.7');
  });

  it.each([
    [{ centimetres: '5 ft 4 in' }, { feet: '5', inches: '4' }],
    [{ kilograms: '140' }, { pounds: '140' }],
    [{ kilograms: '140 lbs' }, { pounds: '140' }],
  ])('case 74: shows %j, typed under Metric, as %j', (typedInputs, expectedInputs) => {
    expect(applySwitch(createValues(typedInputs), 'imperial')).toMatchObject(expectedInputs);
  });

  it('converts a weight that was typed with its unit', () => {
    expect(applySwitch(createValues({ kilograms: '70 kg' }), 'imperial').pounds).toBe('154.3');
  });

  it('converts a saved weight that is valid in both units', () => {
    const savedValues = getMeasurementValues({ weightKg: 70 });

    expect(applySwitch(savedValues, 'imperial', savedValues).pounds).toBe('154.3');
  });

  it('clears a quantity that was cleared in the other unit', () => {
    const savedValues = getMeasurementValues({ heightCm: 168, weightKg: 70 });
    const clearedValues = { ...savedValues, centimetres: '', kilograms: '' };

    const values = applySwitch(clearedValues, 'imperial', savedValues);

    expect(values).toMatchObject({ feet: '', inches: '', pounds: '' });
  });

  it('moves text that is invalid in both units over as typed', () => {
    const values = applySwitch(createValues({ centimetres: '17', kilograms: '640' }), 'imperial');

    expect(values).toMatchObject({ feet: '17', pounds: '640' });
  });
});
