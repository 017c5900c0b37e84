// The mark, in a 48 × 48 box: a loaf that rises like the sun, on a torn docket.
export const DOCKET = "M6 3h36v42l-4.5-4-4.5 4-4.5-4-4.5 4-4.5-4-4.5 4-4.5-4L6 45z";
export const LOAF = "M11 26a13 13 0 0 1 26 0v2H11zM11 31.5h26v2H11z";
export const SCORES = "M17 23l2.5-4.5M22.75 23l3-5.5M28.5 23.5l2.2-4";
