// A phone has all of the app in one bundle, so only the web twin has work to do.
