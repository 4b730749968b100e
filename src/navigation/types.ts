import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { PaymentFields } from '../../domain';

export type TabParamList = {
  Home: undefined;
  Payments: undefined;
  Balances: undefined;
  Users: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  RequestAccess: { orgId: string };
  Activate: { orgId: string; userId: string };
  AccessDenied: undefined;
  RequestRoles: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `queue` holds the payment IDs of a review queue, in order. */
  PaymentDetail: { paymentId: string; queue?: string[] };
  /** `draft` edits that draft; `fields` alone starts a new one from them. */
  PaymentForm: {
    draft?: { paymentId: string; version: number };
    fields?: PaymentFields;
  };
  Intraday: { accountId: string };
  Search: undefined;
  Inbox: undefined;
  UserRequest: { userRequestId: string };
  UserDetail: { uid: string };
  AddUser: undefined;
  ChangePassword: undefined;
  Devices: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
