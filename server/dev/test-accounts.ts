export interface TestAccount {
  label: string;
  email: string;
  password: string;
}

export const FREE_ACCOUNT: TestAccount = {
  label: 'New free rider',
  email: 'alex@example.com',
  password: 'wearline-free',
};

export const PRO_ACCOUNT: TestAccount = {
  label: 'Pro rider with a year of history',
  email: 'sam@example.com',
  password: 'wearline-pro',
};

export const TEST_ACCOUNTS = [FREE_ACCOUNT, PRO_ACCOUNT];
