import * as yup from "yup";
import { text } from "./fields.ts";

export const REPLY_WITHIN_HOURS = 24;

export const supportSchema = yup.object({ body: text("Message", 5000).required() });
