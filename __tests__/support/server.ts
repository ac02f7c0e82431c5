import axios from 'axios';

const workerIndex = Number(process.env.JEST_WORKER_ID) - 1;

/** This worker's real server. Its database is empty at the start of each test. */
export const apiUrl = process.env.HARNESS_URLS!.split(' ')[workerIndex];

/** Calls the server directly, to arrange or inspect data. */
export const server = axios.create({ baseURL: apiUrl });

server.interceptors.response.use(undefined, error => {
  const body = JSON.stringify(error.response?.data);
  throw new Error(`${error.config.url}: ${error.message}: ${body}`);
});

beforeEach(() => server.post('/harness/reset'));

/** Runs `lowtag` and returns its output. An argument that is a key of `files` becomes a path. */
export async function runCommand(
  commandArguments: string[],
  options: { files?: Record<string, string>; stdin?: string } = {},
): Promise<string> {
  const response = await server.post('/harness/commands', {
    arguments: commandArguments,
    ...options,
  });
  return response.data;
}

export interface ReceivedMail {
  recipients: string[];
  subject: string;
  text: string;
}

/** Returns the messages that the SMTP sink received during this test, oldest first. */
export async function listMail(): Promise<ReceivedMail[]> {
  return (await server.get('/harness/mail')).data;
}
