import { router } from 'expo-router';

export const openRecord = (userId: string): void => router.push(`/staff/members/${userId}`);
