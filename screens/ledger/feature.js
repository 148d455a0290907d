import { ExpenseFormScreen } from './ExpenseFormScreen.js';

export const screens = [{ name: 'ExpenseForm', component: ExpenseFormScreen }];
