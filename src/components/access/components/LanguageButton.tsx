import Languages from 'lucide-react-native/icons/languages';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { LANGUAGES, useFormat } from '../../../i18n';
import { useProfileStore } from '../../../stores/profileStore';
import { spacing } from '../../../theme';
import { Button, LanguagePicker } from '../../ui';

export function LanguageButton(): ReactElement {
  const { name } = LANGUAGES[useFormat().locale];
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="link"
        icon={Languages}
        label={name}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      />
      {isOpen && (
        <LanguagePicker
          onSelect={(locale) =>
            useProfileStore.setState({ locale, isLocaleUnsaved: true })
          }
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', marginTop: spacing.md },
});
