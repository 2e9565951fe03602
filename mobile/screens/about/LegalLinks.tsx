import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { useRuntime } from '../../lib/runtime/context';

const LEGAL_PAGES = [
  { label: 'Terms of use', path: '/terms' },
  { label: 'Privacy policy', path: '/privacy' },
];

export function LegalLinks(): ReactElement {
  const { services, feedback } = useRuntime();
  return (
    <Row wrap justify="center" gap="sm">
      {LEGAL_PAGES.map(({ label, path }) => (
        <Button
          key={path}
          variant="text"
          label={label}
          // In the browser this opens a new tab. expo-linking would replace the app, and end a recording.
          onPress={() => Linking.openURL(services.apiUrl + path).catch(feedback.showError)}
        />
      ))}
    </Row>
  );
}
