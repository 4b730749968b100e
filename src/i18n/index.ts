export { describeFieldError } from './fieldErrors';
export {
  formatAccountLabel,
  formatAccountNumber,
  maskAccountNumber,
  type Formatter,
} from './format';
export { getDeviceLocale, i18n, setLanguage, useFormat } from './language';
export { LANGUAGES } from './languages';
