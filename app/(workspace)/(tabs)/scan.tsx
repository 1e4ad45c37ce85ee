export { ScannerScreen as default } from '@/components/qr/scanner-screen';
