import { fireEvent, render, screen } from 'expo-router/testing-library';
import { IntlProvider } from 'react-intl';

import { SliderField } from '@/components/ui/SliderField';
import englishMessages from '@/i18n/messages/en.json';

/** Returns the slider's `onChange` mock. */
function renderSlider(value) {
    const onChange = jest.fn();
    render(
        <IntlProvider locale="en" messages={englishMessages}>
            <SliderField
                label="Health"
                range={{ min: 0.5, max: 500, step: 0.5 }}
                value={value}
                formatValue={(hearts) => `${hearts} hearts`}
                onChange={onChange}
            />
        </IntlProvider>,
    );
    return onChange;
}

function getSlider() {
    return screen.getByRole('adjustable', { name: 'Health' });
}

it.each([
    ['increment', 10, 10.5],
    ['decrement', 10, 9.5],
    ['increment', 500, 500],
    ['decrement', 0.5, 0.5],
])('handles the accessibility action %s at %d by setting %d', (actionName, value, expectedValue) => {
    const onChange = renderSlider(value);

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
});

it('exposes a fractional value as text and as an integer step count', () => {
    renderSlider(2.5);

    expect(getSlider()).toHaveAccessibilityValue({ text: '2.5 hearts', min: 1, now: 5, max: 1000 });
});

it('keeps its value and states the range when the typed number is out of range', () => {
    const onChange = renderSlider(10);
    fireEvent.press(screen.getByRole('button', { name: 'Health: 10 hearts. Type a number' }));

    fireEvent.changeText(screen.getByDisplayValue('10'), '501');

    expect(onChange).toHaveBeenLastCalledWith(10);
    expect(screen.getByText('Type a number from 0.5 to 500.')).toBeOnTheScreen();
});
