// Sets up accounts and jobs through the public API, for every kind of test.
import { randomUUID } from "node:crypto";

import axios from "axios";

export const STAFF = { email: "desk@example.com", password: "night-desk-password" };
export const OPERATOR_PASSWORD = "hard-shoulder-3am";
export const SUPPORT_PHONE = "+442079460000";
export const SUPPORT_BACKUP_PHONE = "+442079460001";
export const CARDIFF = { lat: 51.4816, lng: -3.1791 };

/** The settings that every test service starts with. */
export const TEST_SETTINGS = {
  HOST: "127.0.0.1",
  PORT: "0",
  SUPPORT_PHONE,
  SUPPORT_BACKUP_PHONE,
  STAFF_EMAIL: STAFF.email,
  STAFF_PASSWORD: STAFF.password,
};

export const GREY_PIXEL_PNG = Buffer.from(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNoAAAAggCBd81ytgAAAABJRU5ErkJggg==",
  "base64",
);
const MILES_PER_DEGREE_NORTH = 69.0934;

export function milesNorthOf({ lat, lng }, miles) {
  return { lat: lat + miles / MILES_PER_DEGREE_NORTH, lng };
}

export function pickupAt({ lat, lng }) {
  return { pickupLat: lat, pickupLng: lng };
}

export function jobBody(overrides = {}) {
  return {
    type: "fixed",
    make: "Ford",
    model: "Focus",
    registration: "AB12 CDE",
    colour: "Blue",
    condition: "Won't start",
    keysPresent: true,
    passengers: 1,
    fuelLeak: false,
    ...pickupAt({ lat: 51.52791, lng: -3.24213 }),
    pickupAddress: "M4 near junction 32, Cardiff",
    pickupDetail: "Westbound hard shoulder, marker post 245.3",
    destLat: 51.5842,
    destLng: -2.9977,
    destAddress: "Unit 4, Sample Trading Estate, Newport",
    destTown: "Newport",
    earningsPence: overrides.type === "quote" ? undefined : 8500,
    customerName: "Sample Customer",
    customerPhone: "+447700900123",
    ...overrides,
  };
}

/** Every call resolves to `{ status, body, headers }`, whatever the status. */
export function caller(url, token) {
  async function send(method, path, data, headers) {
    const reply = await axios.request({
      method,
      url: url + path,
      data,
      headers: {
        "Content-Type": data && "application/json",
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
      adapter: "http",
      proxy: false,
      validateStatus: null,
    });
    return { status: reply.status, body: reply.data, headers: reply.headers };
  }
  const withBody = (method) => (path, body, headers) => send(method, path, body ?? {}, headers);
  return {
    token,
    get: (path, headers) => send("GET", path, undefined, headers),
    post: withBody("POST"),
    patch: withBody("PATCH"),
    put: withBody("PUT"),
    upload: (bytes = GREY_PIXEL_PNG, headers = {}) =>
      send("POST", "/media", { file: bytes }, { "Content-Type": "multipart/form-data", ...headers }),
  };
}

/** The body of a call that has to succeed. */
export async function bodyOf(call) {
  const { status, body } = await call;
  if (status >= 300) throw new Error(`Expected success, got ${status} ${JSON.stringify(body)}`);
  return body;
}

export async function addPhotos(operator, jobId, stage, count) {
  for (let taken = 0; taken < count; taken += 1) {
    const { mediaUrl } = await bodyOf(operator.upload());
    const photo = { id: randomUUID(), stage, takenAt: new Date().toISOString(), mediaUrl };
    await bodyOf(operator.post(`/jobs/${jobId}/photos`, photo));
  }
}

/** Accepts a job and takes its steps up to `status`. */
export async function runJobTo(operator, job, status) {
  let latest = (await bodyOf(operator.post(`/jobs/${job.id}/accept`))).job;
  for (const step of ["enRoute", "arrived", "loaded", "delivered"]) {
    if (latest.status === status) break;
    if (step === "loaded") await addPhotos(operator, job.id, "load", 4);
    const code = step === "delivered" ? job.handoverCode : undefined;
    latest = (await bodyOf(operator.post(`/jobs/${job.id}/status`, { status: step, code }))).job;
  }
  return latest;
}

export async function connectToService(url) {
  const anyone = caller(url);
  const staff = caller(url, (await bodyOf(anyone.post("/dispatch/login", STAFF))).token);

  /**
   * A caller that also holds the operator's fields. Approved and online unless told otherwise.
   * One photo stands for all four documents, unless `documents` is "separate".
   */
  async function addOperator({
    status = "approved",
    online = status === "approved",
    documents = true,
    ...profile
  } = {}) {
    const signUp = {
      name: "Sample Operator",
      mobile: "07700 900456",
      email: `${randomUUID().slice(0, 13)}@example.com`,
      password: OPERATOR_PASSWORD,
      homePostcode: "CF10 1EP",
      truckType: "flatbed",
      truckPlate: "CV21 TOW",
      ...profile,
    };
    const { token, operator } = await bodyOf(anyone.post("/auth/signup", signUp));
    const self = caller(url, token);
    if (documents) {
      const mediaUrls = {};
      let mediaUrl;
      for (const kind of ["licenceFront", "licenceBack", "id", "selfie"]) {
        if (!mediaUrl || documents === "separate") ({ mediaUrl } = await bodyOf(self.upload()));
        mediaUrls[kind] = mediaUrl;
      }
      await bodyOf(self.post("/me/documents", mediaUrls));
    }
    const setStatus = (body) => bodyOf(staff.post(`/dispatch/operators/${operator.id}/status`, body));
    if (status === "approved" || status === "suspended") await setStatus({ status: "approved" });
    if (status === "rejected" || status === "suspended")
      await setStatus({ status, reason: "Licence expired" });
    if (online) await bodyOf(self.patch("/me", { online }));
    return { ...operator, status, online, password: signUp.password, ...self };
  }

  const addJob = async (overrides) => (await bodyOf(staff.post("/dispatch/jobs", jobBody(overrides)))).job;
  const readJob = async (id) => (await bodyOf(staff.get(`/dispatch/jobs/${id}`))).job;

  return { url, anyone, staff, addOperator, addJob, readJob };
}
