import type { PlainDate } from '../../../domain';

/** Fills its parent, and calls `onRedirect` or `onLoadError` at most once per mount. */
export interface SsoViewProps {
  authorizationUrl: string;
  redirectUri: string;
  accessibilityLabel: string;
  onRedirect: (url: string) => void;
  onLoadError: () => void;
}

/** Presents itself on mount; the parent unmounts it from either callback. */
export interface DatePickerProps {
  title: string;
  value: PlainDate;
  minimumDate: PlainDate;
  locale: string;
  onSelect: (date: PlainDate) => void;
  onDismiss: () => void;
}
