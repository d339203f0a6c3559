import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has a screen reader speak `text`. `aria-live` and `role="alert"` have no effect on iOS. */
export function announceText(text: string): void {
    // Without `queue`, the announcement and VoiceOver's speech for the tapped control interrupt each other.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
    else AccessibilityInfo.announceForAccessibility(text);
}

/** Announces `text` whenever it changes and, unless `skipsInitialText`, when the component mounts. */
export function useAnnouncement(text: string, { skipsInitialText = false } = {}): void {
    const previousTextRef = useRef(skipsInitialText ? text : '');

    useEffect(() => {
        if (text !== '' && text !== previousTextRef.current) announceText(text);
        previousTextRef.current = text;
    }, [text]);
}

/** Joins separate texts into one utterance, with a pause between them. */
export function joinSpokenTexts(...texts: (string | undefined)[]): string {
    return texts.filter(Boolean).join(', ');
}
