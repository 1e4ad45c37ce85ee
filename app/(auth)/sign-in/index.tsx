export { WelcomeScreen as default } from '@/components/accounts/welcome-screen';
