export const useChannelSummaries = () => ({});

export const useUnreadTotal = () => 0;
