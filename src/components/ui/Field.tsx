import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useContext, useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fonts, spacing, textStyles } from '../../theme';
import { FieldFrame, type FieldLabels } from './FieldFrame';
import { IconButton } from './IconButton';
import { LockContext } from './LockContext';

export interface FieldProps extends FieldLabels, TextInputProps {
  kind?: keyof typeof INPUT_PROPS_BY_KIND;
  ref?: Ref<TextInput>;
}

const VERBATIM: TextInputProps = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
};

const INPUT_PROPS_BY_KIND = {
  text: {},
  name: { ...VERBATIM, autoCapitalize: 'words' },
  identifier: VERBATIM,
  username: { ...VERBATIM, autoComplete: 'username' },
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  amount: { ...VERBATIM, inputMode: 'decimal' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

export function Field({
  label,
  hint,
  error,
  kind = 'text',
  onChangeText,
  onBlur,
  ...inputProps
}: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { recordActivity } = useContext(LockContext);
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const isSecret = kind === 'password' || kind === 'newPassword';

  return (
    <FieldFrame label={label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        autoComplete="off"
        {...INPUT_PROPS_BY_KIND[kind]}
        {...inputProps}
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance="dark"
        secureTextEntry={isSecret && !isRevealed}
        selectionColor={colors.accent}
        onChangeText={(text) => {
          recordActivity();
          onChangeText?.(text);
        }}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
      />
      {isSecret && (
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          tone="quiet"
          label={
            isRevealed ? t('common.hidePassword') : t('common.showPassword')
          }
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textStyles.body.fontSize,
    // FieldFrame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 76, textAlignVertical: 'top' },
});
