export { DeleteAccountScreen as default } from '@/components/settings/delete-account-screen';
