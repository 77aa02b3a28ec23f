import type { RefundRequest } from "../../src/outside/payments";
import { serveLocally } from "./local-http";

const KEY = "payment-test-key";

/** An HTTP status, or a payment whose reply never arrives. */
type Answer = number | "payThenDrop";

/** A stand-in for the payment service. It pays once for each idempotency key. */
export async function startPaymentService() {
  const calls: (RefundRequest & { idempotencyKey: string })[] = [];
  const payments = new Map<string, RefundRequest>();
  const answers: Answer[] = [];
  let gate = Promise.resolve();

  const { url, close } = await serveLocally(async ({ headers }, body, response) => {
    if (headers.authorization !== `Bearer ${KEY}`) return response.writeHead(401).end();
    const refund: RefundRequest = JSON.parse(body.toString());
    const idempotencyKey = String(headers["idempotency-key"]);
    calls.push({ ...refund, idempotencyKey });
    const answer = answers.shift() ?? 200;
    await gate;
    if (answer === "payThenDrop" || answer < 300) payments.set(idempotencyKey, refund);
    if (answer === "payThenDrop") return response.destroy();
    response.writeHead(answer, { Location: "/refunds" }).end("{}");
  });

  return {
    /** The server's settings for this service. */
    env: { PAYMENT_REFUND_URL: `${url}/refunds`, PAYMENT_REFUND_KEY: KEY },
    calls,
    payments,
    answerNext: (...next: Answer[]) => void answers.push(...next),
    /** Keeps callers waiting until the returned function is called. */
    hold() {
      let release = () => {};
      gate = new Promise((resolve) => (release = resolve));
      return release;
    },
    close,
  };
}

export type PaymentService = Awaited<ReturnType<typeof startPaymentService>>;
