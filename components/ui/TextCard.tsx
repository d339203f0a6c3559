import { useState } from 'react';

import { useTranslate } from '@/hooks/useTranslate';

import { AppText } from './AppText';
import { Card } from './Card';
import { FieldLabel } from './FieldLabel';
import { Notice } from './Notice';
import { TextField } from './TextField';
import { colors } from './theme';

type TextCardProps = {
    label: string;
    value: string;
    maxLength: number;
    placeholder?: string;
    /** While the text is blank, the value from before typing began is kept. */
    isRequired?: boolean;
    isMultiline?: boolean;
    autoFocus?: boolean;
    /** Called on every keystroke with the trimmed text, so that leaving the screen loses nothing. */
    onChange: (value: string) => void;
};

export function TextCard({
    label,
    value,
    maxLength,
    placeholder,
    isRequired,
    isMultiline,
    autoFocus,
    onChange,
}: TextCardProps) {
    const translate = useTranslate();
    const [input, setInput] = useState<{ text: string; initialValue: string } | null>(null);
    const text = input?.text ?? value;

    function handleChangeText(nextText: string): void {
        const initialValue = input?.initialValue ?? value;
        setInput({ text: nextText, initialValue });
        onChange(isRequired && nextText.trim() === '' ? initialValue : nextText.trim());
    }

    const isMissing = isRequired && text.trim() === '';
    return (
        <Card>
            <FieldLabel
                label={label}
                trailing={
                    <AppText variant="caption" color={colors.textMuted}>
                        {translate('common.countOfMax', { count: text.length, max: maxLength })}
                    </AppText>
                }
            />
            <TextField
                label={label}
                value={text}
                maxLength={maxLength}
                placeholder={placeholder}
                multiline={isMultiline}
                autoFocus={autoFocus}
                selectTextOnFocus={autoFocus}
                isInvalid={isMissing}
                enterKeyHint="done"
                submitBehavior="blurAndSubmit"
                onChangeText={handleChangeText}
                onBlur={() => setInput(null)}
            />
            {isMissing && <Notice tone="error" text={translate('text.required', { value })} />}
        </Card>
    );
}
