export { HomeHeader } from './components/HomeHeader';
export { InboxButton } from './components/InboxButton';
export { InboxScreen } from './InboxScreen';
