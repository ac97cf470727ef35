// The public server answers 406 to a generic agent.
export const IDENTITY: Record<string, string> = { 'User-Agent': 'HikingSummitJournal/0.1' };
