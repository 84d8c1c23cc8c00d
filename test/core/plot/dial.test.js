import { dialScaleFor, needleDeg } from '../../../src/core/plot/dial';
import { createSetup } from '../../support/fixtures';

test.each([
  { unit: 'mm', thresholdMm: 0.05, valueMm: 0.3, expectedDeg: 540 },
  { unit: 'in', thresholdMm: 0.5, valueMm: -2.54, expectedDeg: -360 },
])(
  '$valueMm mm rotates the needle of the $unit dial by $expectedDeg°',
  ({ unit, thresholdMm, valueMm, expectedDeg }) => {
    const scale = dialScaleFor(createSetup({ unit, thresholdMm }));
    expect(needleDeg(valueMm, scale)).toBeCloseTo(expectedDeg);
  },
);
