import { render, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { Notice } from '@/components/ui/Notice';

const nativeAnnounce = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
});

function listAnnouncements() {
    return nativeAnnounce.mock.calls.map(([text]) => text);
}

beforeEach(() => nativeAnnounce.mockClear());

it('announces an error once', () => {
    render(<Notice tone="error" text="Your phone is full." />);

    screen.rerender(<Notice tone="error" text="Your phone is full." />);

    expect(listAnnouncements()).toEqual(['Your phone is full.']);
});

it('announces a tip only when it changes', () => {
    render(<Notice tone="info" text="Drag to draw a room." />);

    screen.rerender(<Notice tone="info" text="Tap a wall." />);

    expect(listAnnouncements()).toEqual(['Tap a wall.']);
});
