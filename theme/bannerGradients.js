import gradients from "../server/awning/core/data/banner_gradients.json";

/** The two colours of each banner theme. The website reads the same file. */
export const bannerGradients = gradients;
