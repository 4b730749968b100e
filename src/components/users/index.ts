export { AddUserScreen } from './AddUserScreen';
export { PersonCard } from './components/PersonCard';
export { RequestRow } from './components/RequestRow';
export { useUserRequests } from './hooks/useUserRequests';
export { UserDetailScreen } from './UserDetailScreen';
export { UserRequestScreen } from './UserRequestScreen';
export { UsersScreen } from './UsersScreen';
