export { CreateAccountScreen as default } from '@/components/accounts/create-account-screen';
