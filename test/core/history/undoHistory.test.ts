import { range } from 'es-toolkit';

import { createHistory, recordStep, redoStep, undoStep } from '@/core/history/undoHistory';

const TWO_STEPS = recordStep(createHistory('first'), 'second');

it('undoes the latest step', () => {
    expect(undoStep(TWO_STEPS)).toEqual({ past: [], present: 'first', future: ['second'] });
});

it('redoes an undone step', () => {
    expect(redoStep(undoStep(TWO_STEPS))).toEqual({ past: ['first'], present: 'second', future: [] });
});

it('discards the undone steps when a new one is recorded', () => {
    expect(recordStep(undoStep(TWO_STEPS), 'third')).toEqual({ past: ['first'], present: 'third', future: [] });
});

it.each([undoStep, redoStep])('%p leaves a new history unchanged', (moveInHistory) => {
    expect(moveInHistory(createHistory('first'))).toEqual({ past: [], present: 'first', future: [] });
});

it('keeps the latest 50 steps', () => {
    const history = range(1, 61).reduce(recordStep, createHistory(0));

    expect(history.past).toEqual(range(10, 60));
});
