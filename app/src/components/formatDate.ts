import dayjs from 'dayjs';

export const formatDate = (timestamp: string): string => dayjs(timestamp).format('D MMM YYYY');
