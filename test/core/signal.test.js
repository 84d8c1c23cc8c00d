import { RedrawSignal } from '../../src/core/signal';
import { FakeClock } from '../support/FakeClock';

test.each([
  { emitCount: 3, immediateCount: 3, totalCount: 3 },
  { emitCount: 1000, immediateCount: 3, totalCount: 4 },
])(
  'a burst of $emitCount emits calls the listener $totalCount times',
  async ({ emitCount, immediateCount, totalCount }) => {
    const clock = new FakeClock();
    const signal = new RedrawSignal(clock);
    const listener = jest.fn();
    signal.on(listener);

    for (let count = 0; count < emitCount; count++) signal.emit();

    expect(listener).toHaveBeenCalledTimes(immediateCount);
    await clock.advanceTime(1000);
    expect(listener).toHaveBeenCalledTimes(totalCount);
  },
);
