import axios from 'axios';

export interface DevMail {
  to: string;
  code: string;
}

/** Returns the latest mail that the dev server's SMTP receiver got, optionally for one address. */
export async function fetchLatestMail(apiUrl: string, to?: string): Promise<DevMail> {
  const response = await axios.get<DevMail>(`${apiUrl}/dev/latest-mail`, { params: { to } });
  return response.data;
}
