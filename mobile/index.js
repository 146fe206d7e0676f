// The system may start the app for a location alone, so the task is defined before the router loads.
import "@/state/location/tracking-task";
import "expo-router/entry";
