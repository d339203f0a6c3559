import { createContext, use, useRef, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { highlightOutline, layout, radii } from '@/components/ui/theme';
import type { Problem } from '@/core/check/problem';

import { ProblemNotice } from './ProblemNotice';
import { useKeyboardOffset } from './useKeyboardOffset';

type EditorFormProps = PropsWithChildren<{
    problems: Problem[];
    /** The field that Check sent the user to. */
    highlightedField?: string;
}>;

type FormState = Omit<EditorFormProps, 'children'> & { scrollToField?: (y: number) => void };

const FormContext = createContext<FormState>({ problems: [] });

/** The scrolling body of an editor. It keeps the focused input above the keyboard. */
export function EditorForm({ problems, highlightedField, children }: EditorFormProps) {
    const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
    const hasScrolledRef = useRef(false);
    const keyboardOffset = useKeyboardOffset();

    function scrollToField(y: number): void {
        if (hasScrolledRef.current) return;
        hasScrolledRef.current = true;
        scrollViewRef.current?.scrollTo({ y: y - layout.screenInset });
    }

    return (
        <KeyboardAwareScrollView
            ref={scrollViewRef}
            bottomOffset={keyboardOffset}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
        >
            <FormContext value={{ problems, highlightedField, scrollToField }}>{children}</FormContext>
        </KeyboardAwareScrollView>
    );
}

type FormFieldProps = PropsWithChildren<{
    /** The path that problems use for this field. */
    name: string;
    /** For a field whose own content already explains its problems. */
    areProblemsHidden?: boolean;
}>;

/** A direct child of `EditorForm` that Check can open and highlight. It shows its current problems below it. */
export function FormField({ name, areProblemsHidden, children }: FormFieldProps) {
    const { problems, highlightedField, scrollToField } = use(FormContext);
    const fieldProblems = problems.filter(({ field }) => field === name);
    const isHighlighted = name === highlightedField && fieldProblems.length > 0;

    return (
        <View
            testID={isHighlighted ? 'highlighted-field' : undefined}
            onLayout={({ nativeEvent }) => isHighlighted && scrollToField?.(nativeEvent.layout.y)}
            style={[styles.field, isHighlighted && highlightOutline]}
        >
            {children}
            {!areProblemsHidden &&
                fieldProblems.map((problem) => <ProblemNotice key={problem.detailId} problem={problem} />)}
        </View>
    );
}

const styles = StyleSheet.create({
    content: { padding: layout.screenInset, gap: 8 },
    field: { gap: 4, borderRadius: radii.medium },
});
