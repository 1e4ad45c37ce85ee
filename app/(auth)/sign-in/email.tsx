export { CredentialsScreen as default } from '@/components/accounts/credentials-screen';
