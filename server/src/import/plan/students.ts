export { newAccount } from '../students/accounts';
